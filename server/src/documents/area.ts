import { listRoutes } from '../records/lists';
import type { Area } from '../records/route';
import { acknowledgementRoutes } from './acknowledgements';
import { documentRoutes } from './documents';
import { acknowledgementList, documentList, foldersRoute, versionList } from './lists';
import { versionRoutes } from './versions';

export const documentsArea: Area = {
  routes: [
    ...listRoutes(documentList),
    foldersRoute,
    ...documentRoutes,
    ...listRoutes(versionList),
    ...versionRoutes,
    ...listRoutes(acknowledgementList),
    ...acknowledgementRoutes,
  ],
};
