import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';

import {
  createFarmKml,
  createKml,
  createPolygonXml,
  createRingXml,
  createSquare,
} from '@dev/testing/kmlFixtures.ts';

import { readBoundaryFile } from '../readBoundaryFile';

const KML = createFarmKml('Várzea do Córrego');
const SQUARE_XML = createPolygonXml(createSquare());
const POINT_XML = '<Point><coordinates>-53.995,-20.425,0</coordinates></Point>';
const KMZ = zipSync({ 'files/icon.png': Buffer.alloc(9), 'doc.kml': Buffer.from(KML) });

function readContent(content) {
  const bytes = Buffer.from(content);
  return readBoundaryFile(
    { name: 'mapa', sizeBytes: bytes.length, readBytes: async () => bytes },
    'Sem nome',
  );
}

it.each([
  ['UTF-8', KML],
  ['UTF-8 with a BOM', `\ufeff${KML}`],
  ['Windows-1252', Buffer.from(KML, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${KML}`, 'utf16le')],
  ['KMZ', KMZ],
  ['spaces after commas', KML.replaceAll(',', ', ')],
  ['folders', KML.replace('<Document>', '<Document><Folder>').replace('</Doc', '</Folder></Doc')],
  ['a bare ampersand', KML.replace('<Polygon>', '<description>A & B</description><Polygon>')],
  [
    'a label point',
    KML.replace(SQUARE_XML, `<MultiGeometry>${SQUARE_XML}${POINT_XML}</MultiGeometry>`),
  ],
  [
    'a closed path',
    KML.replace(SQUARE_XML, createRingXml(createSquare()).replaceAll('LinearRing', 'LineString')),
  ],
])('reads the same paddock from a file with %s', async (_variation, content) => {
  expect(await readContent(content)).toEqual({
    boundaries: [
      { name: 'Várzea do Córrego', polygon: createSquare(), areaHa: expect.closeTo(115.54, 2) },
    ],
    rejected: [],
  });
});

it.each([
  [
    'repeated names',
    createFarmKml('Pasto', 'pasto', 'Pasto (2)'),
    ['Pasto', 'pasto (3)', 'Pasto (2)'],
  ],
  ['missing names', createFarmKml('', ''), ['Sem nome', 'Sem nome (2)']],
  [
    'the parts of one placemark',
    createKml([['P1', `<MultiGeometry>${SQUARE_XML.repeat(2)}</MultiGeometry>`]]),
    ['P1', 'P1 (2)'],
  ],
])('gives distinct names to %s', async (_case, content, expectedNames) => {
  const { boundaries } = await readContent(content);

  expect(boundaries.map(({ name }) => name)).toEqual(expectedNames);
});

it('subtracts a hole from the area', async () => {
  const holeXml = `<innerBoundaryIs>${createRingXml(createSquare().slice(0, 3))}</innerBoundaryIs>`;

  const { boundaries } = await readContent(KML.replace('</Polygon>', `${holeXml}</Polygon>`));

  expect(boundaries[0].areaHa).toBeCloseTo(57.77, 1);
});

it.each([
  [
    'UTM coordinates',
    [
      [7740000, 190000],
      [7740500, 190000],
      [7740500, 190500],
    ],
    'invalidShape',
  ],
  [
    'no area',
    [
      [-20, -54],
      [-20.1, -54],
      [-20.2, -54],
    ],
    'invalidShape',
  ],
  [
    '2,001 points',
    range(2001).map((index) => [Math.sin(index / 319), Math.cos(index / 319)]),
    'tooManyPoints',
  ],
])('rejects only the shape with %s', async (_fault, polygon, reason) => {
  const result = await readContent(
    createKml([
      ['Bom', SQUARE_XML],
      ['Ruim', createPolygonXml(polygon)],
    ]),
  );

  expect(result).toMatchObject({
    boundaries: [{ name: 'Bom' }],
    rejected: [{ name: 'Ruim', reason }],
  });
});

it.each([
  ['an empty file', '', 'kml_invalid'],
  ['a CSV file', 'brinco;peso\n1;400', 'kml_invalid'],
  ['another XML format', '<gpx></gpx>', 'kml_invalid'],
  ['a truncated KML', KML.replace('</Document></kml>', ''), 'kml_invalid'],
  ['a truncated KMZ', KMZ.slice(0, 200), 'kml_invalid'],
  ['an archive with no KML', zipSync({ 'pastos.shp': Buffer.alloc(9) }), 'kml_invalid'],
  ['a map with only points', createKml([['Sede', POINT_XML]]), 'kml_without_polygons'],
  ['150,001 elements', '<a/>'.repeat(150_001), 'kml_too_many_elements'],
  ['2,001 polygons', createFarmKml(...range(2001).map(String)), 'kml_too_many_polygons'],
  [
    'a KMZ that expands past 10 MB',
    zipSync({ 'doc.kml': Buffer.alloc(11 * 2 ** 20) }),
    'kml_too_large',
  ],
])('refuses %s', async (_fault, content, code) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

it('refuses a file over 10 MB without reading it', async () => {
  const file = { name: 'mapa.kml', sizeBytes: 11 * 2 ** 20, readBytes: () => expect.unreachable() };

  await expect(readBoundaryFile(file, '')).rejects.toMatchObject({ code: 'kml_too_large' });
});
