import type { MigrationDatabase } from './migration';

const TABLE = `
create table order_history (
  order_id text not null references orders, seq integer not null, kind text not null, at text not null, actor_side text, actor_id text,
  assignment_id text, data json not null, primary key (order_id, seq)
)`;

/** Only the rider could attach a photo, so one that is as old as their own confirmation came with it. */
const PHOTO_CAME_WITH_CONFIRMATION = 'proof_attached_at = ended_at and confirmed_by = rider_id';

/**
 * Every step that 0.1.0 kept a time for, which leaves out `ready`. An actor is named only where no one else could have taken the step.
 * Times can be equal or run backwards, so the order comes from the rules: `stage` for the order, and `step` within an assignment.
 */
const knownSteps = (object: string): string => `
select id as order_id, 0 as stage, 0 as step, 'placed' as kind, created_at as at, 'customer' as actor_side, null as actor_id,
  null as assignment_id, ${object}() as data from orders
union all select id, 1, 0, 'accepted', accepted_at, null, null, null, ${object}('prep_minutes', prep_minutes)
  from orders where accepted_at is not null
union all select id, 1, 0, 'rejected', finished_at, null, null, null, ${object}('reason', reject_reason)
  from orders where status = 'rejected'
union all select id, 1, 0, 'cancelled', finished_at, 'customer', null, null, ${object}() from orders where status = 'cancelled'
union all select order_id, order_version, 0, 'assigned', assigned_at, null, null, id, ${object}() from assignments
union all select order_id, order_version, 1, 'picked_up', picked_up_at, 'rider', rider_id, id, ${object}()
  from assignments where picked_up_at is not null
union all select order_id, order_version, 2, 'released', ended_at, null, null, id, ${object}('reason', release_reason)
  from assignments where status = 'released'
union all select order_id, order_version, 2, 'delivered', ended_at,
  case when confirmed_by = rider_id then 'rider' when confirmed_by is not null then 'merchant' end, confirmed_by, id,
  ${object}('proof_photo_url', case when ${PHOTO_CAME_WITH_CONFIRMATION} then proof_photo_url end)
  from assignments where status = 'delivered'
union all select order_id, order_version, 3, 'proof_attached', proof_attached_at, 'rider', rider_id, id,
  ${object}('proof_photo_url', proof_photo_url)
  from assignments where proof_attached_at is not null and not (${PHOTO_CAME_WITH_CONFIRMATION})
union all select id, version, 4, 'closed', finished_at, null, null, null, ${object}('reason', close_reason)
  from orders where finished_at is not null and status not in ('delivered', 'rejected', 'cancelled')`;

export async function addOrderHistory({ engine, run }: MigrationDatabase): Promise<void> {
  await run(TABLE);
  await run(`
    insert into order_history (order_id, seq, kind, at, actor_side, actor_id, assignment_id, data)
    select order_id, row_number() over (partition by order_id order by stage, step), kind, at, actor_side, actor_id, assignment_id, data
    from (${knownSteps(engine === 'sqlite' ? 'json_object' : 'json_build_object')}) as steps`);
}
