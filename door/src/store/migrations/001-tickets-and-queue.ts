export const ticketsAndQueue = `
  CREATE TABLE phone (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    device_id TEXT NOT NULL,
    device_name TEXT,
    user_id TEXT,
    events_loaded INTEGER NOT NULL DEFAULT 0,
    clock_offset INTEGER NOT NULL DEFAULT 0,
    server_time INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    event TEXT NOT NULL,
    team TEXT NOT NULL DEFAULT '{"members":[],"doors":[]}'
  );

  -- An event has at most one live list, and one that is loading to replace it.
  CREATE TABLE lists (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    event_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('loading', 'live', 'dropped')),
    role TEXT,
    cursor TEXT,
    caught_up_at TEXT,
    expected INTEGER NOT NULL DEFAULT 0,
    total INTEGER NOT NULL DEFAULT 0,
    sold INTEGER NOT NULL DEFAULT 0,
    arrived INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX lists_by_event ON lists (event_id);

  -- Codes and names come in no order, so a page would rewrite most of an index over a whole list.
  -- Their indexes are cut into parts instead, and a page adds only to the newest.
  CREATE TABLE parts (
    list_id INTEGER NOT NULL,
    part INTEGER NOT NULL,
    PRIMARY KEY (list_id, part)
  ) WITHOUT ROWID;

  -- data is the server's row without its admissions, so a check-in writes nothing here.
  CREATE TABLE tickets (
    key INTEGER PRIMARY KEY,
    list_id INTEGER NOT NULL,
    part INTEGER NOT NULL,
    id TEXT NOT NULL,
    code TEXT NOT NULL,
    guest_id TEXT NOT NULL,
    search TEXT NOT NULL,
    digits TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE UNIQUE INDEX tickets_by_id ON tickets (list_id, id);
  CREATE INDEX tickets_by_guest ON tickets (list_id, guest_id);
  CREATE INDEX tickets_by_code ON tickets (list_id, part, code);
  CREATE INDEX tickets_by_name ON tickets (list_id, part, search, guest_id, digits);

  -- A ticket with no row here is valid and has no admissions. admissions are the server's;
  -- status and conflict include this phone's own work.
  CREATE TABLE states (
    ticket INTEGER PRIMARY KEY,
    list_id INTEGER NOT NULL,
    status TEXT NOT NULL,
    conflict TEXT,
    admissions TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX states_in_conflict ON states (list_id, conflict) WHERE conflict IS NOT NULL;

  CREATE TRIGGER count_first_state AFTER INSERT ON states BEGIN
    UPDATE lists SET
      sold = sold - (NEW.status NOT IN ('valid', 'used')),
      arrived = arrived + (NEW.status = 'used')
    WHERE id = NEW.list_id;
  END;
  CREATE TRIGGER count_changed_state AFTER UPDATE OF status ON states
  WHEN NEW.status <> OLD.status BEGIN
    UPDATE lists SET
      sold = sold + (NEW.status IN ('valid', 'used')) - (OLD.status IN ('valid', 'used')),
      arrived = arrived + (NEW.status = 'used') - (OLD.status = 'used')
    WHERE id = NEW.list_id;
  END;
  CREATE TRIGGER forget_state AFTER DELETE ON tickets BEGIN
    DELETE FROM states WHERE ticket = OLD.key;
  END;

  CREATE TABLE seen_conflicts (
    event_id TEXT NOT NULL,
    conflict TEXT NOT NULL,
    PRIMARY KEY (event_id, conflict)
  ) WITHOUT ROWID;

  -- These three outlive the event, the ticket copy and the user.
  CREATE TABLE queues (
    event_id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    mark TEXT,
    parked TEXT
  );

  CREATE TABLE scans (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    code TEXT NOT NULL,
    scanned_at TEXT NOT NULL,
    shown TEXT NOT NULL,
    manual INTEGER NOT NULL,
    user_id TEXT NOT NULL,
    delivery TEXT NOT NULL DEFAULT 'pending',
    result TEXT,
    rejection TEXT
  );
  CREATE INDEX scans_by_event ON scans (event_id);
  CREATE INDEX scans_admitted ON scans (event_id, code) WHERE shown = 'ok';
  CREATE INDEX scans_pending ON scans (event_id, scanned_at) WHERE delivery = 'pending';

  -- An undo is 'waiting' while the server lacks the scan that it cancels.
  CREATE TABLE undos (
    event_id TEXT NOT NULL,
    code TEXT NOT NULL,
    scan_id TEXT NOT NULL,
    undone_at TEXT NOT NULL,
    user_id TEXT NOT NULL,
    delivery TEXT NOT NULL DEFAULT 'pending',
    rejection TEXT,
    PRIMARY KEY (event_id, code, scan_id)
  );
`;
