/** Small values that stay out of the database and of every backup. */
export interface SecretStore {
  read(name: string): Promise<string | null>;
  save(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
