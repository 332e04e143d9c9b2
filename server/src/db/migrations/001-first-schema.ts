// One text for both engines. SQLite takes PostgreSQL's type names, and sqlite.ts gives `boolean` and `json` their meaning.
// A column that names a membership has no foreign key where the row must outlive a deleted account.
export const FIRST_SCHEMA = `
create table secrets (name text primary key, value text not null);
create table claimed_ids (id text primary key, fingerprint text not null);
create table attempts (key text primary key, count integer not null, expires_at text not null);
create table diagnostics (
  day text not null, platform text not null, screen text not null, error_kind text not null, count bigint not null,
  primary key (day, platform, screen, error_kind)
);

create table users (id text primary key, email text not null unique);
create table sign_in_codes (email text primary key, code_hash text not null, wrong_tries integer not null, expires_at text not null);
create table sessions (token_hash text primary key, user_id text not null references users on delete cascade, last_used_at text not null);
create index sessions_by_user on sessions (user_id);
create table passkeys (
  id text primary key, user_id text not null references users on delete cascade, public_key bytea not null, counter bigint not null
);
create index passkeys_by_user on passkeys (user_id);
create table passkey_challenges (challenge text primary key, user_id text references users on delete cascade, expires_at text not null);

create table businesses (
  id text primary key, position bigint not null, name text not null, category text not null, phone text not null, email text not null,
  address text not null, lat double precision not null, lng double precision not null, timezone text not null, currency text not null,
  is_closed boolean not null, last_order_number integer not null, created_at text not null, deleted_at text
);
create index businesses_listed on businesses (position);
create table memberships (
  id text primary key, position bigint not null, user_id text not null references users, business_id text not null references businesses,
  role text not null, display_name text not null, active boolean not null
);
create unique index one_shop_and_one_rider_role on memberships (user_id, business_id, (role = 'rider'));
create unique index one_owner on memberships (business_id) where role = 'owner';
create index memberships_listed on memberships (business_id, position);
create table invites (
  code text primary key, position bigint not null, business_id text not null references businesses, role text not null,
  expires_at text not null, used_by text references users on delete cascade
);
create index invites_listed on invites (business_id, position);
create table opening_hours (
  business_id text not null references businesses, position bigint not null, weekday integer not null, open text not null,
  close text not null, primary key (business_id, position)
);
create table zones (
  id text primary key, position bigint not null, business_id text not null references businesses, name text not null,
  polygon json not null, fee bigint not null, min_order bigint not null
);
create index zones_listed on zones (business_id, position);
create table categories (
  id text primary key, position bigint not null, business_id text not null references businesses, name text not null, sort integer not null
);
create index categories_listed on categories (business_id, sort, position);
create table products (
  id text primary key, position bigint not null, business_id text not null references businesses,
  category_id text references categories on delete set null, name text not null, description text not null, price bigint not null,
  photo_url text, available boolean not null, deleted_at text
);
create index products_listed on products (business_id, position);
create index products_by_category on products (category_id);
create index products_by_photo on products (photo_url) where photo_url is not null;
create table promotions (
  id text primary key, position bigint not null, business_id text not null references businesses, title text not null, kind text not null,
  value bigint not null, min_order bigint not null, code text, starts_at text not null, ends_at text not null, max_uses integer,
  uses integer not null, active boolean not null
);
create index promotions_listed on promotions (business_id, position);
create table uploads (
  id text primary key, business_id text not null references businesses, uploader_id text not null, purpose text not null, order_id text,
  created_at text not null, jpeg bytea not null
);
create index uploads_by_business on uploads (business_id);
create index uploads_without_order on uploads (created_at) where order_id is null;

create table orders (
  id text primary key, business_id text not null references businesses, number integer not null, status text not null,
  version integer not null, customer_name text not null, customer_phone text, phone_key text not null, address text not null,
  lat double precision not null, lng double precision not null, instructions text, subtotal bigint not null, discount bigint not null,
  fee bigint not null, total bigint not null check (total >= 0), promotion_id text, prep_minutes integer, reject_reason text,
  close_reason text, quarter integer not null, created_at text not null, accepted_at text, delivered_at text, finished_at text,
  unique (business_id, number)
);
create index orders_by_status on orders (business_id, status, number);
create index orders_unfinished on orders (business_id, number) where finished_at is null;
create index orders_by_phone on orders (business_id, phone_key, number);
create index orders_reported on orders (business_id, quarter, status, total);
create table order_items (
  order_id text not null references orders, line integer not null, id text not null, product_id text not null, name_snapshot text not null,
  unit_price bigint not null, qty integer not null, note text, options json not null, sold_quarter integer, primary key (order_id, line)
);
create index items_sold on order_items (product_id, sold_quarter, qty, unit_price) where sold_quarter is not null;
create table order_tokens (token_hash text primary key, order_id text not null references orders, expires_at text);
create index order_tokens_by_order on order_tokens (order_id);
create index order_tokens_by_expiry on order_tokens (expires_at) where expires_at is not null;

create table riders (
  rider_id text primary key references memberships on delete cascade, business_id text not null, available boolean not null, last_seen text
);
create index riders_by_business on riders (business_id);
create table rider_fixes (
  rider_id text primary key references memberships on delete cascade, assignment_id text not null, lat double precision not null,
  lng double precision not null, accuracy_m double precision not null, recorded_at text not null
);
create table assignments (
  id text primary key, position bigint not null, order_id text not null references orders, rider_id text not null,
  order_version integer not null, status text not null, proof_photo_url text, proof_attached_at text, confirmed_by text,
  release_reason text, assigned_at text not null, picked_up_at text, ended_at text,
  unique (order_id, order_version),
  check ((ended_at is null) = (status in ('assigned', 'picked_up'))),
  check (status <> 'delivered' or picked_up_at is not null)
);
create unique index one_open_assignment_per_order on assignments (order_id) where ended_at is null;
create unique index one_open_assignment_per_rider on assignments (rider_id) where ended_at is null;
create index assignments_by_rider on assignments (rider_id, ended_at);

create table threads (
  id text primary key, position bigint not null, business_id text not null, order_id text not null references orders, kind text not null,
  guest_id text not null, last_seq integer not null, shop_read_seq integer not null, shop_unread integer not null,
  guest_read_seq integer not null, guest_unread integer not null, unique (order_id, guest_id)
);
create index threads_of_shop on threads (business_id, position) where last_seq > 0;
create index threads_of_guest on threads (guest_id, position) where last_seq > 0;
create index threads_unread_by_shop on threads (business_id, position, shop_unread) where shop_unread > 0;
create index threads_unread_by_guest on threads (guest_id, position, guest_unread) where guest_unread > 0;
create table messages (
  id text primary key, thread_id text not null references threads, seq integer not null, sender_id text not null,
  sender_side text not null, body text not null, sent_at text not null, read_at text, unique (thread_id, seq)
);
`;
