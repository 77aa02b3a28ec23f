const CREATE_LOG = `
  -- The door log. data is an EntryRow. An entry was made 'here', is 'carried' for another door
  -- that could not send it, or was 'heard' of once the server had it. log_id names the reading of
  -- the server's log that last brought it. For delivery, see Delivery in queue.ts.
  CREATE TABLE entries (
    key INTEGER PRIMARY KEY,
    event_id TEXT NOT NULL,
    code TEXT NOT NULL,
    data TEXT NOT NULL,
    origin TEXT NOT NULL,
    delivery TEXT NOT NULL,
    is_refusal INTEGER NOT NULL DEFAULT 0,
    signature TEXT,
    result TEXT,
    rejection TEXT,
    log_id INTEGER
  );

  INSERT INTO entries (key, event_id, code, data, origin, delivery, is_refusal, result, rejection)
  SELECT position, event_id, code,
    json_array(s.id, 'in', code, scanned_at, device_id, device_name, s.user_id, manual,
      nullif(shown, 'ok'), NULL, NULL, 0),
    'here', delivery, shown <> 'ok', result, rejection
  FROM scans s, phone;

  -- An undo had no id. It gets the one that the server gives to its own copy.
  INSERT INTO entries (event_id, code, data, origin, delivery, rejection)
  SELECT event_id, code,
    json_array(scan_id || '@' || undone_at, 'undo', code, undone_at, device_id, device_name,
      u.user_id, 0, NULL, scan_id, NULL, 0),
    'here', delivery, rejection
  FROM undos u, phone ORDER BY undone_at;

  CREATE TEMP TABLE admitted AS
  SELECT DISTINCT l.event_id, t.code, a.value AS admission
  FROM states s JOIN tickets t ON t.key = s.ticket JOIN lists l ON l.id = s.list_id,
    json_each(s.admissions) AS a
  WHERE l.state <> 'dropped';

  CREATE TEMP TABLE heard AS
  SELECT event_id, code, admission ->> 'id' AS id,
    json_array(admission ->> 'id', 'in', code, admission ->> 'scannedAt', admission ->> 'deviceId',
      (SELECT door.value ->> 'name' FROM events e, json_each(e.team, '$.doors') AS door
        WHERE e.id = event_id AND door.value ->> 'deviceId' = admission ->> 'deviceId'),
      admission ->> 'userId', admission ->> 'manual', NULL, NULL, NULL,
      admission ->> 'afterRemoval') AS data
  FROM admitted
  UNION ALL
  SELECT event_id, code, (admission ->> 'id') || '@' || (admission ->> 'undoneAt'),
    json_array((admission ->> 'id') || '@' || (admission ->> 'undoneAt'), 'undo', code,
      admission ->> 'undoneAt', '', NULL, '', 0, NULL, admission ->> 'id', NULL, 0)
  FROM admitted WHERE admission ->> 'undoneAt' IS NOT NULL;

  CREATE INDEX entries_by_code ON entries (code) WHERE is_refusal = 0;
  CREATE INDEX entries_held ON entries (event_id) WHERE origin <> 'heard';
  CREATE INDEX entries_queued ON entries (event_id, delivery) WHERE delivery <> 'sent';
  CREATE INDEX entries_unsigned ON entries (event_id) WHERE origin <> 'heard' AND signature IS NULL;

  UPDATE entries SET data = json_set(entries.data, '$[11]', 1) FROM heard
  WHERE entries.code = heard.code AND is_refusal = 0 AND entries.data ->> 0 = heard.id
    AND heard.data ->> 11 = 1;
  INSERT INTO entries (event_id, code, data, origin, delivery)
  SELECT event_id, code, data, 'heard', 'sent' FROM heard
  WHERE NOT EXISTS (SELECT 1 FROM entries e
    WHERE e.code = heard.code AND e.is_refusal = 0 AND e.data ->> 0 = heard.id)
  GROUP BY event_id, id;

  DROP TABLE admitted;
  DROP TABLE heard;
  DROP TABLE scans;
  DROP TABLE undos;
`;

const DERIVE_STATES = `
  DROP TRIGGER count_first_state;
  DROP TRIGGER count_changed_state;
  DROP INDEX states_in_conflict;

  -- All of a state follows from the ticket, its type and its entries: see State in states.ts.
  ALTER TABLE states DROP COLUMN admissions;
  ALTER TABLE states ADD COLUMN conflict_at TEXT;
  ALTER TABLE states ADD COLUMN visits TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE states ADD COLUMN is_daily INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX states_in_conflict ON states (list_id, conflict) WHERE conflict IS NOT NULL;

  -- Sums over a list's states. day is empty for those of the whole event.
  CREATE TABLE counters (
    list_id INTEGER NOT NULL,
    day TEXT NOT NULL,
    type_id TEXT NOT NULL,
    name TEXT NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (list_id, day, type_id, name)
  ) WITHOUT ROWID;
  INSERT INTO counters
  SELECT t.list_id, '', t.data ->> 3, counter.value, count(*)
  FROM tickets t LEFT JOIN states s ON s.ticket = t.key, json_each(CASE ifnull(s.status, 'valid')
    WHEN 'used' THEN '["total","sold","arrived"]'
    WHEN 'valid' THEN '["total","sold"]'
    ELSE '["total"]' END) AS counter
  GROUP BY 1, 3, 4;

  -- States after the ticket settled_to still follow rules that the event no longer has.
  ALTER TABLE lists ADD COLUMN settled_to INTEGER;
  ALTER TABLE lists ADD COLUMN log_id INTEGER;
  ALTER TABLE lists DROP COLUMN role;
  ALTER TABLE lists DROP COLUMN total;
  ALTER TABLE lists DROP COLUMN sold;
  ALTER TABLE lists DROP COLUMN arrived;
  UPDATE lists SET settled_to = 0;
  UPDATE lists SET state = 'dropped' WHERE cursor IS NULL;

  -- Tickets that were put into a list from a call's reply, and that the feed has yet to bring.
  CREATE TABLE provisional_tickets (
    list_id INTEGER NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (list_id, id)
  ) WITHOUT ROWID;
`;

const EXTEND_PHONE_AND_EVENTS = `
  ALTER TABLE phone ADD COLUMN install_id TEXT;
  -- The newest entry's key at the server's last reply.
  ALTER TABLE phone ADD COLUMN heard_key INTEGER NOT NULL DEFAULT 0;

  -- The ticket types that this phone takes, where it does not take all. It outlives a sign-out.
  CREATE TABLE entrances (event_id TEXT PRIMARY KEY, type_ids TEXT NOT NULL);

  CREATE TABLE events_with_parts (
    id TEXT PRIMARY KEY,
    event TEXT NOT NULL,
    members TEXT NOT NULL DEFAULT '[]',
    doors TEXT NOT NULL DEFAULT '[]',
    keys TEXT,
    tags TEXT
  );
  INSERT INTO events_with_parts (id, event, members, doors)
  SELECT id,
    json_set(event, '$.ticketTypes', json((
      SELECT json_group_array(json_insert(type.value, '$.admits', 'once', '$.reentry', json('false'),
        '$.soldAtDoor', json(iif(EXISTS (SELECT 1 FROM json_each(type.value, '$.waves') AS wave
          WHERE wave.value ->> 'priceMinor' > 0), 'true', 'false'))))
      FROM json_each(event, '$.ticketTypes') AS type))),
    team -> 'members', team -> 'doors'
  FROM events;
  DROP TABLE events;
  ALTER TABLE events_with_parts RENAME TO events;
  UPDATE queues SET title = '' WHERE event_id NOT IN (SELECT id FROM events);
`;

/** Parts the door log from the ticket list. Scans, undos and admissions all become entries. */
export const doorLog = CREATE_LOG + DERIVE_STATES + EXTEND_PHONE_AND_EVENTS;
