import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeSatelliteMap } from '../NativeSatelliteMap';

const CENTER = { latitude: -20.005, longitude: -54.005 };

function renderMap(onPress) {
  render(
    <NativeSatelliteMap
      bounds={{ north: -20, south: -20.01, east: -54, west: -54.01 }}
      shapes={[{ id: '1', polygon: [[-20, -54]], fillColor: '' }]}
      labels={[
        {
          id: '1',
          text: 'Pasto 1',
          width: 50,
          height: 13,
          anchor: { ...CENTER, radiusDegrees: 0.005 },
        },
      ]}
      markers={[]}
      onPress={onPress}
    />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
}

it('reads a vertex as latitude, then longitude', () => {
  renderMap();

  expect(screen.UNSAFE_getByType('Polygon').props.coordinates).toEqual([
    { latitude: -20, longitude: -54 },
  ]);
});

it.each([
  [0.02, 1],
  [2, 0],
])('at a span of %d degrees shows %i labels', (spanDegrees, expectedCount) => {
  renderMap();

  fireEvent(screen.root, 'regionChangeComplete', {
    ...CENTER,
    latitudeDelta: spanDegrees,
    longitudeDelta: spanDegrees,
  });

  expect(screen.queryAllByText('Pasto 1')).toHaveLength(expectedCount);
});

it.each([
  ['press', [CENTER]],
  ['marker-press', []],
])('reports the coordinates of a %s event only when the map was pressed', (action, expected) => {
  const presses = [];
  renderMap((coordinates) => presses.push(coordinates));

  fireEvent.press(screen.root, { nativeEvent: { action, coordinate: CENTER } });

  expect(presses).toEqual(expected);
});
