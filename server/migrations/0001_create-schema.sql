-- Up Migration

-- Timestamps have millisecond precision, so that a keyset cursor survives a JavaScript Date.
-- search_name holds normalizeSearchText(full_name) of @swagat/rules.

-- Reference data and sign-in

CREATE TABLE branches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  city text NOT NULL
);

CREATE TABLE products (
  id text PRIMARY KEY,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('deposit', 'card', 'loan', 'insurance')),
  -- Empty for a withdrawn product. Products are never deleted, because records refer to them.
  account_types text[] NOT NULL CHECK (account_types <@ ARRAY['savings', 'current'])
);

CREATE TABLE agents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  branch_id uuid NOT NULL REFERENCES branches,
  name text NOT NULL,
  -- In lower case. Null once the agent's personal data is erased.
  email text UNIQUE,
  role text NOT NULL CHECK (role IN ('agent', 'supervisor')),
  password_hash text,
  must_change_password boolean NOT NULL DEFAULT false,
  deactivated_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (deactivated_at IS NOT NULL OR (email IS NOT NULL AND password_hash IS NOT NULL))
);
CREATE INDEX agents_branch_idx ON agents (branch_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES agents,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_agent_idx ON sessions (agent_id);
CREATE INDEX sessions_expiry_idx ON sessions (expires_at);

-- Counters of wrong passwords, in the layout of rate-limiter-flexible. expire is in Unix ms.
CREATE TABLE rate_limits (
  key varchar(255) COLLATE "C" PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  agent_id uuid NOT NULL REFERENCES agents,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done')),
  requested_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3)
);
CREATE INDEX deletion_requests_agent_idx ON deletion_requests (agent_id, requested_at, id);
CREATE UNIQUE INDEX deletion_requests_open_key ON deletion_requests (agent_id)
  WHERE status = 'open';

-- Leads

CREATE TABLE leads (
  id uuid PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES agents,
  branch_id uuid NOT NULL REFERENCES branches,
  full_name text NOT NULL,
  search_name text NOT NULL,
  mobile text NOT NULL CHECK (mobile ~ '^[0-9]{10}$'),
  email text,
  source text NOT NULL CHECK (source IN ('walk_in', 'referral', 'campaign', 'call', 'other')),
  priority text NOT NULL CHECK (priority IN ('high', 'medium', 'low')),
  status text NOT NULL DEFAULT 'new'
    CHECK (status IN ('new', 'contacted', 'interested', 'converted', 'lost')),
  product_interest text[] NOT NULL DEFAULT '{}',
  notes text NOT NULL DEFAULT '',
  converted_at timestamptz(3),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK ((status = 'converted') = (converted_at IS NOT NULL))
);
-- The included columns let searches and filtered counts use index-only scans. Such a scan of one
-- branch is faster than a trigram index, whose entries for a common name span the whole bank.
CREATE INDEX leads_agent_page_idx ON leads (agent_id, created_at, id)
  INCLUDE (branch_id, status, priority, search_name, mobile);
CREATE INDEX leads_branch_page_idx ON leads (branch_id, created_at, id)
  INCLUDE (agent_id, status, priority, search_name, mobile);
-- PostgreSQL stores each repeated key once, so counting a branch reads only a few pages.
CREATE INDEX leads_branch_count_idx ON leads (branch_id, status, priority);
CREATE INDEX leads_agent_converted_idx ON leads (agent_id, converted_at)
  WHERE converted_at IS NOT NULL;
CREATE INDEX leads_branch_converted_idx ON leads (branch_id, converted_at) INCLUDE (agent_id)
  WHERE converted_at IS NOT NULL;
CREATE INDEX leads_mobile_idx ON leads (mobile);
-- Tells the planner that a condition on branch_id does not narrow one on agent_id.
CREATE STATISTICS leads_owner_statistics (dependencies) ON agent_id, branch_id FROM leads;
-- An index-only scan reads the table for each page that has changed since the last vacuum.
ALTER TABLE leads
  SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE TABLE lead_status_events (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
  -- Orders the events of one transaction, which share created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  from_status text,
  to_status text NOT NULL,
  by_agent_id uuid NOT NULL REFERENCES agents,
  note text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (lead_id, sequence_number)
);

-- Drafts and accounts. Submit deletes the draft and inserts an account with the same id.

CREATE TABLE drafts (
  id uuid PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES agents,
  branch_id uuid NOT NULL REFERENCES branches,
  lead_id uuid UNIQUE REFERENCES leads,
  current_step smallint NOT NULL CHECK (current_step BETWEEN 1 AND 5),
  -- The wizard's values as typed, without customer.idNumber.
  form_values jsonb NOT NULL,
  id_number_encrypted bytea NOT NULL,
  id_number_last4 text NOT NULL,
  search_name text NOT NULL,
  -- The typed mobile without punctuation; it may be incomplete.
  mobile text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX drafts_agent_page_idx ON drafts (agent_id, updated_at, id);
CREATE INDEX drafts_branch_page_idx ON drafts (branch_id, updated_at, id);

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES agents,
  branch_id uuid NOT NULL REFERENCES branches,
  -- An erased customer's lead is deleted, while the bank retains the account.
  lead_id uuid UNIQUE REFERENCES leads ON DELETE SET NULL,
  account_type text NOT NULL CHECK (account_type IN ('savings', 'current')),
  status text NOT NULL DEFAULT 'pending_kyc' CHECK (
    status IN ('pending_kyc', 'pending_verification', 'kyc_failed', 'kyc_verified', 'active')
  ),
  full_name text NOT NULL,
  search_name text NOT NULL,
  dob date NOT NULL,
  mobile text NOT NULL CHECK (mobile ~ '^[0-9]{10}$'),
  email text,
  address text NOT NULL,
  id_type text NOT NULL CHECK (id_type IN ('national_id', 'passport', 'tax_id')),
  id_number_encrypted bytea NOT NULL,
  id_number_last4 text NOT NULL,
  products text[] NOT NULL CHECK (cardinality(products) > 0),
  preferred_product text CHECK (preferred_product = ANY (products)),
  -- { name, relation, dob, guardianName }
  nominee jsonb,
  occupation text NOT NULL,
  income_band text NOT NULL CHECK (income_band IN ('lt25k', '25to50k', '50to100k', 'gt100k')),
  initial_deposit numeric(14, 2) NOT NULL CHECK (initial_deposit >= 0),
  business_name text,
  business_type text,
  notes text NOT NULL DEFAULT '',
  kyc_ref text,
  kyc_reason text,
  kyc_verified_at timestamptz(3),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  submitted_at timestamptz(3) NOT NULL,
  activated_at timestamptz(3),
  CHECK ((account_type = 'current') = (business_name IS NOT NULL)),
  CHECK ((status = 'active') = (activated_at IS NOT NULL))
);
CREATE INDEX accounts_agent_page_idx ON accounts (agent_id, submitted_at, id)
  INCLUDE (branch_id, status, account_type, products, search_name, mobile);
CREATE INDEX accounts_branch_page_idx ON accounts (branch_id, submitted_at, id)
  INCLUDE (agent_id, status, account_type, products, search_name, mobile);
CREATE INDEX accounts_agent_pending_idx ON accounts (agent_id, submitted_at, id)
  WHERE status <> 'active';
CREATE INDEX accounts_branch_pending_idx ON accounts (branch_id, submitted_at, id)
  INCLUDE (agent_id) WHERE status <> 'active';
CREATE INDEX accounts_agent_activated_idx ON accounts (agent_id, activated_at) INCLUDE (products)
  WHERE activated_at IS NOT NULL;
CREATE INDEX accounts_branch_activated_idx ON accounts (branch_id, activated_at)
  INCLUDE (products, agent_id) WHERE activated_at IS NOT NULL;
CREATE INDEX accounts_submitted_idx ON accounts (submitted_at, id);
CREATE INDEX accounts_mobile_idx ON accounts (mobile);
CREATE STATISTICS accounts_owner_statistics (dependencies) ON agent_id, branch_id FROM accounts;
ALTER TABLE accounts
  SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

-- agent_id and created_at record who confirmed the customer's consent, and when.
CREATE TABLE kyc_attempts (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  agent_id uuid NOT NULL REFERENCES agents,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'verified', 'rejected', 'expired')),
  has_photo boolean NOT NULL,
  photo_encrypted bytea,
  reference text,
  reason text,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  CHECK (status = 'open' OR photo_encrypted IS NULL)
);
-- Ciphertext does not compress.
ALTER TABLE kyc_attempts ALTER photo_encrypted SET STORAGE EXTERNAL;
CREATE INDEX kyc_attempts_account_idx ON kyc_attempts (account_id);
CREATE UNIQUE INDEX kyc_attempts_open_key ON kyc_attempts (account_id) WHERE status = 'open';

CREATE TABLE instakits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- As printed on the kit.
  kit_number text NOT NULL,
  -- parseKitNumber(kit_number) of @swagat/rules.
  normalized_kit_number text COLLATE "C" NOT NULL UNIQUE,
  branch_id uuid NOT NULL REFERENCES branches,
  agent_id uuid NOT NULL REFERENCES agents,
  status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'issued', 'void')),
  account_id uuid UNIQUE REFERENCES accounts,
  issued_at timestamptz(3),
  CHECK ((status = 'issued') = (account_id IS NOT NULL)),
  CHECK ((status = 'issued') = (issued_at IS NOT NULL))
);
CREATE INDEX instakits_agent_page_idx ON instakits (agent_id, status, normalized_kit_number);

-- Follow-ups. Submit moves a draft's follow-ups from draft_id to account_id.

CREATE TABLE follow_ups (
  id uuid PRIMARY KEY,
  agent_id uuid NOT NULL REFERENCES agents,
  branch_id uuid NOT NULL REFERENCES branches,
  lead_id uuid REFERENCES leads,
  draft_id uuid REFERENCES drafts,
  account_id uuid REFERENCES accounts,
  due_at timestamptz(3) NOT NULL,
  note text NOT NULL DEFAULT '',
  outcome text,
  -- Null while the follow-up is open.
  done_at timestamptz(3),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(lead_id, draft_id, account_id) = 1),
  CHECK ((done_at IS NULL) = (outcome IS NULL))
);
CREATE INDEX follow_ups_lead_idx ON follow_ups (lead_id, done_at, due_at) WHERE lead_id IS NOT NULL;
CREATE INDEX follow_ups_draft_idx ON follow_ups (draft_id) WHERE draft_id IS NOT NULL;
CREATE INDEX follow_ups_account_idx ON follow_ups (account_id) WHERE account_id IS NOT NULL;
CREATE INDEX follow_ups_agent_page_idx ON follow_ups (agent_id, due_at, id);
CREATE INDEX follow_ups_branch_page_idx ON follow_ups (branch_id, due_at, id);
CREATE INDEX follow_ups_agent_open_idx ON follow_ups (agent_id, due_at, id) WHERE done_at IS NULL;
CREATE INDEX follow_ups_branch_open_idx ON follow_ups (branch_id, due_at, id) INCLUDE (agent_id)
  WHERE done_at IS NULL;

-- Write bookkeeping. These tables hold no customer data, so their rows never expire.

-- Ids of deleted records, which are never accepted again.
CREATE TABLE tombstones (
  resource text NOT NULL,
  record_id uuid NOT NULL,
  agent_id uuid NOT NULL,
  deleted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (record_id, resource)
);

CREATE TABLE idempotency_keys (
  agent_id uuid NOT NULL,
  key text COLLATE "C" NOT NULL,
  -- An HMAC of the request's method, path and body.
  request_digest text NOT NULL,
  -- [{ resource, id, version }]
  changes jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT idempotency_keys_pkey PRIMARY KEY (agent_id, key)
);

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  occurred_at timestamptz(3) NOT NULL,
  actor_type text NOT NULL CHECK (actor_type IN ('agent', 'operator', 'system')),
  -- The agent's id, the operator's user name or the background task's name.
  actor_id text NOT NULL,
  action text NOT NULL,
  resource text NOT NULL,
  -- Null for an action on many records, such as an import or an export.
  record_id text,
  -- The names of the changed fields, never their values.
  fields text[] NOT NULL DEFAULT '{}',
  -- Counts and options of an operator command.
  details jsonb
);
CREATE INDEX audit_log_record_idx ON audit_log (record_id);
CREATE INDEX audit_log_actor_idx ON audit_log (actor_id, occurred_at);
CREATE INDEX audit_log_time_idx ON audit_log USING brin (occurred_at);
