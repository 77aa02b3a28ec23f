export const sales = `
  -- Cash sales, kept after their receipt in case the server is restored. data is a DoorSale; origin
  -- and delivery are as in entries.
  CREATE TABLE sales (
    key INTEGER PRIMARY KEY,
    event_id TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    origin TEXT NOT NULL,
    delivery TEXT NOT NULL,
    UNIQUE (event_id, id)
  );
  CREATE INDEX sales_by_delivery ON sales (event_id, delivery);
`;
