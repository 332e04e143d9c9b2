import type { MigrationDatabase } from './migration';

const TABLE = `
create table order_history (
  order_id text not null references orders, seq integer not null, kind text not null, at text not null, actor_side text, actor_id text,
  assignment_id text, data json not null, primary key (order_id, seq)
)`;

export async function addOrderHistory({ run }: MigrationDatabase): Promise<void> {
  await run(TABLE);
}
