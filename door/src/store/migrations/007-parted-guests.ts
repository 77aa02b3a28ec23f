/** An online ticket's id and its guest's are hashes, which come in no more order than codes do. */
export const partedGuests = `
  DROP INDEX tickets_by_id;
  DROP INDEX tickets_by_guest;
  CREATE INDEX tickets_by_guest ON tickets (list_id, part, guest_id);
`;
