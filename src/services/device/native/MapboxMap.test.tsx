import {
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { act } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { renderScreen } from '@test/render-screen';
import { MapboxMap } from './MapboxMap';

// The library throws at import without its native code.
jest.mock('@rnmapbox/maps', () => ({
  Camera: () => null,
  MapView: jest.fn(({ children }) => children),
  MarkerView: jest.fn(() => null),
  StyleURL: {},
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

const onLoad = jest.fn();

async function renderMap({
  accessToken = 'pk.test',
  tokenReply = Promise.resolve(),
} = {}) {
  Constants.expoConfig.extra = { mapboxAccessToken: accessToken };
  setAccessToken.mockReturnValue(tokenReply);
  renderScreen(<MapboxMap lat={40.98} lng={29.02} onLoad={onLoad} />);
  await act(async () => {});
}

test('without an access token, Mapbox is not used', async () => {
  await renderMap({ accessToken: '' });

  expect(setAccessToken).not.toHaveBeenCalled();
  expect(MapView).not.toHaveBeenCalled();
});

test('no map view is created until the access token is set', async () => {
  await renderMap({ tokenReply: new Promise(() => {}) });

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(MapView).not.toHaveBeenCalled();
});

test('telemetry is turned off', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the logo and attribution are kept', async () => {
  await renderMap();

  const [props] = MapView.mock.lastCall;
  expect(props.logoEnabled).not.toBe(false);
  expect(props.attributionEnabled).not.toBe(false);
});

test('the pin takes longitude before latitude', async () => {
  await renderMap();

  expect(MarkerView.mock.lastCall[0].coordinate).toEqual([29.02, 40.98]);
});

test('onLoad is called when the map has finished loading', async () => {
  await renderMap();

  MapView.mock.lastCall[0].onDidFinishLoadingMap();

  expect(onLoad).toHaveBeenCalledTimes(1);
});
