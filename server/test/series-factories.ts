import { toInstant, TUESDAY } from './time.ts';

export const FIRST_START = toInstant(TUESDAY, '21:00');
export const THIRD_TUESDAY = '2027-01-26';
export const EIGHTH_TUESDAY = '2027-03-02';
export const TWENTY_SEVENTH_TUESDAY = '2027-07-13';

/** By default an open-ended series on Tuesdays at 21:00. */
export function createSeriesBody(pitch, overrides) {
  return {
    customerName: 'Moda Gençlik',
    resourceId: pitch.resources[0].id,
    serviceIds: [pitch.services[0].id],
    weekday: 2,
    startTime: '21:00',
    ...overrides,
  };
}

export function postSeries(pitch, overrides) {
  return pitch.owner.api
    .post(`${pitch.panelPath}/series`)
    .send(createSeriesBody(pitch, overrides));
}

export async function createTestSeries(pitch, overrides) {
  const { body } = await postSeries(pitch, overrides).expect(201);
  return { ...body, path: `${pitch.panelPath}/series/${body.id}` };
}

export async function listSeries(pitch) {
  return (await pitch.owner.api.get(`${pitch.panelPath}/series`)).body.items;
}
