export interface Config {
  databaseUrl: string;
}
