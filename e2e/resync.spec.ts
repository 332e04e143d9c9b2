// The restart benchmark's apps must ask for just what the real ones do.
import { expect } from '@playwright/test';
import { counterReads, customerReads, riderReads } from '../bench/support/resync-reads';
import { orderAt, say } from '../server/test/shop';
import { test } from './support/fixtures';
import { Line } from './support/line';

async function requestsAfterReconnect(open, caller, path = '') {
  const line = new Line();
  let firstResync;
  const isVersionCheck = request => request.resourceType() === 'fetch' && request.url().endsWith('/app/');
  function prepare(page) {
    firstResync = Promise.all([page.waitForResponse('**/reads'), page.waitForEvent('requestfinished', isVersionCheck)]);
    return line.attach(page);
  }
  const page = await open(caller, { path, prepare });
  await firstResync;

  const requests = [];
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    // Screens may still be loading their code, and a job its chats.
    const isFirstLoad = (pathname.startsWith('/app/') && !isVersionCheck(request)) || searchParams.has('order_id');
    if (line.connects === 2 && !isFirstLoad) requests.push(request.postDataJSON()?.paths?.sort() ?? pathname);
  });
  const cutting = line.cut();
  line.mend();
  await Promise.all([cutting, page.waitForResponse('**/reads')]);
  return requests;
}

test('a counter, a rider and a customer each resync in one request', async ({ server, shop, open }) => {
  await shop.owner.post('/categories', { name: 'Bread' });
  const { customer, thread_id, link } = await orderAt(shop, 'picked_up');
  await say(customer, thread_id, 'How long will it be?');
  const revisionOf = async list => (await shop.staff.get(`/${list}/changes`)).revision;
  const revisions = { products: await revisionOf('products'), categories: await revisionOf('categories') };

  expect.soft(await requestsAfterReconnect(open, shop.staff)).toEqual([counterReads(revisions).sort()]);
  expect.soft(await requestsAfterReconnect(open, shop.rider)).toEqual([riderReads().sort()]);
  expect.soft(await requestsAfterReconnect(open, server.anonymous, link.split('/app/')[1])).toEqual([customerReads(thread_id).sort()]);
});
