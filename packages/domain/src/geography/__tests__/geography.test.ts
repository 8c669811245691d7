import { describe, expect, it } from 'vitest';

import {
  findLabelAnchor,
  findPaddockAt,
  fitViewport,
  isInsidePolygon,
  isSelfIntersecting,
  layOutLabels,
  measurePolygon,
  panViewport,
  projectCoordinates,
  unprojectPixel,
  zoomViewport,
} from '../index.ts';

/** `text` holds `latitude,longitude` pairs in hundredths of a degree. */
function createPolygon(text) {
  return text.split(' ').map((pair) => pair.split(',').map((value) => value / 100));
}

const SQUARE = createPolygon('0,0 0,1 1,1 1,0');
const HORSESHOE = createPolygon('0,0 0,3 3,3 3,2 1,2 1,1 3,1 3,0');
const VIEWPORT = fitViewport(
  { north: 0.01, south: -0.01, east: 0.01, west: -0.01 },
  { width: 200, height: 400 },
  0,
);

describe('polygons', () => {
  // At the equator, a degree is 110,574 m of latitude and 111,319 m of longitude.
  it.each([
    ['counterclockwise', SQUARE],
    ['clockwise', [...SQUARE].reverse()],
  ])('measures a %s square on the ellipsoid', (_direction, polygon) => {
    expect(measurePolygon(polygon)).toEqual({
      areaHa: expect.closeTo(123.09, 2),
      perimeterM: expect.closeTo(4437.9, 1),
    });
  });

  it.each([
    ['a square', SQUARE, false],
    ['a concave shape', HORSESHOE, false],
    ['corners out of order', createPolygon('0,0 1,1 0,1 1,0'), true],
    ['a crossing made by the closing edge', createPolygon('0,0 0,1 1,0 1,1'), true],
  ])('tests %s for self-intersection', (_shape, polygon, expected) => {
    expect(isSelfIntersecting(polygon)).toBe(expected);
  });
});

describe('findPaddockAt', () => {
  const paddocks = [
    { name: 'Sem contorno', polygon: null },
    { name: 'Pasto', polygon: HORSESHOE },
    { name: 'Curral', polygon: SQUARE },
  ];

  it.each([
    ['the paddock that holds a point', 0.02, 0.005, 'Pasto'],
    ['the smaller of two nested paddocks', 0.005, 0.005, 'Curral'],
    ['nothing in the gap of a concave paddock', 0.02, 0.015, undefined],
  ])('finds %s', (_case, latitude, longitude, expectedName) => {
    expect(findPaddockAt(paddocks, { latitude, longitude })?.name).toBe(expectedName);
  });
});

describe('viewport', () => {
  it('fits the bounds with north up', () => {
    expect(projectCoordinates(VIEWPORT, { latitude: 0.01, longitude: 0.01 })).toEqual({
      x: 200,
      y: 100,
    });
  });

  it('moves the content with a pan', () => {
    const viewport = panViewport(VIEWPORT, { x: 30, y: -10 });

    expect(projectCoordinates(viewport, { latitude: 0, longitude: 0 })).toEqual({ x: 130, y: 190 });
  });

  it('keeps the coordinates under the focus of a zoom', () => {
    const focus = { x: 150, y: 100 };

    expect(unprojectPixel(zoomViewport(VIEWPORT, 4, focus), focus)).toEqual({
      latitude: expect.closeTo(0.01, 9),
      longitude: expect.closeTo(0.005, 9),
    });
  });
});

describe('labels', () => {
  function createLabel(id, longitude, radiusDegrees) {
    return { id, width: 60, height: 12, anchor: { latitude: 0, longitude, radiusDegrees } };
  }

  function listVisibleIds(labels, zoomFactor = 1) {
    const viewport = zoomViewport(VIEWPORT, zoomFactor, { x: 100, y: 200 });
    return layOutLabels(labels, viewport).map(({ id }) => id);
  }

  it('anchors the label of a long rectangle at its center', () => {
    expect(findLabelAnchor(createPolygon('0,0 0,4 1,4 1,0'))).toMatchObject({
      latitude: 0.005,
      longitude: 0.02,
    });
  });

  it('anchors the label of a concave paddock inside it', () => {
    expect(isInsidePolygon(findLabelAnchor(HORSESHOE), HORSESHOE)).toBe(true);
  });

  it('moves a label clear of a marker at its anchor', () => {
    const label = createLabel('pasture', 0, 0.006);

    const [{ y }] = layOutLabels([label], VIEWPORT, [label.anchor]);

    expect(VIEWPORT.height / 2 - y).toBeGreaterThan(15);
  });

  it('keeps the label of the larger paddock when two overlap', () => {
    const labels = [createLabel('small', 0, 0.002), createLabel('large', 0.004, 0.003)];

    expect(listVisibleIds(labels)).toEqual(['large']);
  });

  it.each([
    [1, []],
    [4, ['corral']],
  ])('labels a small paddock only when it has room, at zoom %i', (zoomFactor, expectedIds) => {
    expect(listVisibleIds([createLabel('corral', 0, 0.0005)], zoomFactor)).toEqual(expectedIds);
  });

  it('hides a label that the edge of the map would cut', () => {
    expect(listVisibleIds([createLabel('edge', 0.009, 0.003)])).toEqual([]);
  });
});
