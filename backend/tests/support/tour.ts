// Each subject's file in ../tour exports:
// - allowed: who may call each route. It stands apart from the routes, so that a rule has to be agreed to twice.
// - rights: what [Admin, Manager, Dealer] can do in each table. R reads every row and r only their own; I inserts;
//   U updates; D deletes.
// - fill(site, ids): gives both dealers a row in each table. It returns `ids` by a path's first part, `values` that are
//   good for every route with that field, and `calls`: the `params`, `query` or `body` of a route that needs others.
import * as assignments from '../tour/assignments';
import * as imports from '../tour/imports';
import * as ledger from '../tour/ledger';
import * as lots from '../tour/lots';
import * as mail from '../tour/mail';
import * as people from '../tour/people';
import * as reports from '../tour/reports';
import * as site from '../tour/site';
import * as statements from '../tour/statements';
import * as vehicles from '../tour/vehicles';

const SUBJECTS = [site, people, lots, assignments, vehicles, ledger, imports, statements, reports, mail];

const ROLES_OF = {
  anyone: ['visitor', 'dealer', 'manager', 'admin'],
  members: ['dealer', 'manager', 'admin'],
  staff: ['manager', 'admin'],
  admin: ['admin'],
  dealer: ['dealer'],
};

export const RULES = Object.fromEntries(
  SUBJECTS.flatMap(({ allowed }) => Object.entries(allowed)).flatMap(([who, routes]) =>
    routes.map((route) => [route, ROLES_OF[who]]),
  ),
);

export const RIGHTS = Object.assign({}, ...SUBJECTS.map(({ rights }) => rights));

/** Gives each dealer a row in every table, and returns a sound call for every route, aimed at the first dealer's. */
export async function fillSite(furnished) {
  const [ids, values, calls] = [{}, { reason: 'Because' }, {}];
  for (const subject of SUBJECTS) {
    const filled = await subject.fill?.(furnished, ids);
    Object.assign(ids, filled?.ids);
    Object.assign(values, filled?.values);
    Object.assign(calls, filled?.calls);
  }

  const { paths } = await furnished.manager.get('/openapi.json');
  return Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
      const name = `${method.toUpperCase()} ${template}`;
      const sound = (names) => Object.fromEntries(names.map((field) => [field, values[field]]));
      const named = (place) => parameters.filter((one) => one.in === place).map((one) => one.name);
      const bodySchema = requestBody?.content['application/json'].schema;
      const call = {
        params: { ...sound(named('path')), ...(template.includes('{id}') && { id: ids[template.split('/')[1]] }) },
        query: {},
        body: bodySchema && sound(Object.keys(bodySchema.properties ?? {})),
        ...calls[name],
      };
      const path = (query = {}, params = {}) => {
        const search = String(new URLSearchParams({ ...call.query, ...query }));
        const filledIn = template.replace(/\{(\w+)\}/g, (_, key) =>
          encodeURIComponent({ ...call.params, ...params }[key]),
        );
        return search ? `${filledIn}?${search}` : filledIn;
      };
      const fields = { queryNames: named('query'), bodyNames: Object.keys(bodySchema?.properties ?? {}) };
      return { name, method: method.toUpperCase(), path, ...fields, ...call };
    }),
  );
}

export const signOutLast = (routes) =>
  routes.toSorted((a, b) => +a.name.includes('logout') - +b.name.includes('logout'));
