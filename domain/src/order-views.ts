// Each audience has one view of an order, for HTTP and the socket alike. The shop's view is the whole record.
import { isOpenAssignment, type Assignment } from './assignments';
import type { Order, OrderWithAssignments } from './orders';

const anonymous = (assignment: Assignment): Assignment => ({
  ...assignment,
  rider_id: null,
  rider_name: null,
  confirmed_by: null,
  confirmed_by_name: null,
  release_reason: null,
});

export function orderForCustomer(order: OrderWithAssignments): OrderWithAssignments {
  const assignments = order.assignments.map(anonymous);
  return { ...order, assignments, assignment: assignments.at(-1) ?? null };
}

export function orderForRider(order: OrderWithAssignments, riderId: string): OrderWithAssignments {
  const assignments = order.assignments.filter(assignment => assignment.rider_id === riderId);
  const assignment = assignments.at(-1) ?? null;
  const hidden = isOpenAssignment(assignment) ? {} : { customer_phone: null, instructions: null };
  return { ...order, ...hidden, assignments, assignment };
}

export const withoutAssignments = ({ assignments: _assignments, ...order }: OrderWithAssignments): Order => order;
