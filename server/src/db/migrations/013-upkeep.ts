export const UPKEEP = `
alter table users add column language text not null default 'en';
alter table businesses add column erased_up_to integer;
create index sessions_by_use on sessions (last_used_at);
create index attempts_by_expiry on attempts (expires_at);
create index sign_in_codes_by_expiry on sign_in_codes (expires_at);
create index passkey_challenges_by_expiry on passkey_challenges (expires_at);
create index invites_by_expiry on invites (expires_at);
create index barred_invites_by_expiry on barred_invites (expires_at);
`;
