import { createContext, useContext } from 'react';
import type { Database } from '../db/createDatabase';
import type { Dependencies } from '../platform/Dependencies';
import type { DesktopLink } from '../services/desktop/createDesktopLink';
import type { SummaryPipeline } from '../services/summary/createSummaryPipeline';

export interface Services extends Dependencies {
  database: Database;
  desktopLink: DesktopLink;
  pipeline: SummaryPipeline;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
