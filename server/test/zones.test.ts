import { foundBusiness, squareAround, STORE } from './shop';
import { ENGINES, serverOn, times } from './suite';

describe.each(ENGINES)('the order of zones on %s', engine => {
  const server = serverOn(engine);
  let owner;
  beforeEach(async () => void ({ owner } = await foundBusiness(server)));

  const add = (name, half, more = {}, centre = STORE) =>
    owner.post('/zones', { name, polygon: squareAround(centre, half), fee: 1, ...more });
  const names = async () => (await owner.all('/zones?limit=2')).map(zone => zone.name).join(' ');
  const winner = async () => (await owner.post('/zones/lookup', STORE)).zone_id;

  test('a zone goes last, unless it lies wholly within an earlier one', async () => {
    await add('far', 0.01, {}, { lat: 10, lng: 10 });
    await add('town', 0.1);
    await add('overlapping', 0.1, {}, { ...STORE, lat: STORE.lat + 0.05 });
    const door = await add('door', 0.01);
    await add('district', 0.05);
    await add('region', 1);
    expect(await names()).toBe('far door district town overlapping region');
    expect(await winner()).toBe(door.id);
  });

  test('`sort` moves a zone up or down, and the others make room', async () => {
    const [a, b, c] = [await add('a', 0.01), await add('b', 0.02), await add('c', 0.03)];
    expect(await owner.patch(`/zones/${c.id}`, { sort: a.sort })).toEqual({ ...c, sort: a.sort });
    expect([await names(), await winner()]).toEqual(['c a b', c.id]);
    await owner.patch(`/zones/${c.id}`, { sort: b.sort });
    expect(await names()).toBe('a c b');
    await owner.patch(`/zones/${b.id}`, { sort: -5 });
    await add('d', 0.001, { sort: 1 });
    expect(await names()).toBe('b a d c');
  });

  test('zones that are made at once get a place each', async () => {
    await times(6, index => add(`zone ${index}`, 0.01 * (index + 1)));
    const zones = await owner.all('/zones');
    expect(zones.map(({ name, sort }) => [name, sort])).toEqual([0, 1, 2, 3, 4, 5].map(index => [`zone ${index}`, index]));
  });
});
