import { idParamsSchema } from '@guzhi/contract/common';
import { homeSchema } from '@guzhi/contract/home';

import { getHome } from './homeService.js';

export const homeRoutes = [
  {
    method: 'get',
    path: '/cities/:id/home',
    summary: 'Read every section of the Home tab',
    params: idParamsSchema,
    response: homeSchema,
    handle: (context, { viewer, params }) => getHome(context, viewer, params.id),
  },
];
