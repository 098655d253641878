/** Where the database is, and where people reach this server. */
export abstract class Addresses {
  abstract readonly databaseUrl: string;
  abstract readonly publicUrl: string;
}
