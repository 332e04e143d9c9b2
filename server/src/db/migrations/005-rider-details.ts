export const ADD_RIDER_DETAILS = `
alter table memberships add column phone text;
alter table riders add column doubted_fix json`;
