export const handOver = `
  -- What another phone says that the server has, and this phone's own feed has yet to bring.
  CREATE INDEX entries_unlogged ON entries (event_id) WHERE origin = 'heard' AND log_id IS NULL;
`;
