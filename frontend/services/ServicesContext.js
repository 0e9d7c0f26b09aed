import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that the entry point handed to `App`. `createDeviceServices` lists them. */
export function useServices() {
  return use(ServicesContext);
}
