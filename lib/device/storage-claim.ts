/** Whether this copy of the app may use the database. A phone runs only one copy. */
export const claimStorage = async (): Promise<boolean> => true;
