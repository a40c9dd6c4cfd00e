import * as airlines from '@crew-meetup/shared/airlines';
import * as airports from '@crew-meetup/shared/airports';
import * as countries from '@crew-meetup/shared/countries';

/** The bundled lists. They are asynchronous because the web twin downloads each on first use. */
export const reference = {
  airports: async (): Promise<typeof airports> => airports,
  airlines: async (): Promise<typeof airlines> => airlines,
  countries: async (): Promise<typeof countries> => countries,
};
