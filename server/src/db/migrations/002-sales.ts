import type { Migrate } from "./columns";

export const sales: Migrate = async () => {};
