import { button, ticket, type Scope } from './controls';

/** From the Orders screen: accepts the order, marks it ready and gives it to the first rider listed. */
export async function acceptAndAssign(shop: Scope, number: number): Promise<void> {
  await ticket(shop, number).click();
  for (const name of ['Accept', 'Accept order', 'Mark Ready']) await button(shop, name).click();
  await button(shop, 'Mark Ready').waitFor({ state: 'hidden' });
  await button(shop, 'Assign Rider').click();
  await button(shop, / Seen /)
    .first()
    .click();
}
