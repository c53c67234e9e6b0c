import { combineResults, parseMobile } from '@swagat/rules';
import { z } from 'zod';
import { requireValidValues } from '../errors.js';
import { defineRoute } from '../http/route.js';
import { fieldTextSchema, idSchema } from '../http/schemas.js';
import { listMobileHolders } from './queries.js';

const MATCH_MAX_COUNT = 5;

const matchSchema = z.object({
  type: z.enum(['lead', 'account']),
  id: idSchema,
  fullName: z.string(),
});

const lookupResultSchema = z
  .object({ matches: z.array(matchSchema).max(MATCH_MAX_COUNT), isHeldByColleague: z.boolean() })
  .meta({ id: 'MobileLookupResult' });

async function lookUpMobile({ pool }, { caller, body }) {
  const { mobile } = requireValidValues(combineResults({ mobile: parseMobile(body.mobile) }));
  const holders = await listMobileHolders(pool, caller, mobile);
  return {
    matches: holders
      .filter(({ isOwn }) => isOwn)
      .slice(0, MATCH_MAX_COUNT)
      .map(({ type, id, fullName }) => ({ type, id, fullName })),
    isHeldByColleague: holders.some(({ isOwn }) => !isOwn),
  };
}

export const mobileLookupRoutes = [
  defineRoute({
    method: 'post',
    path: '/mobile-lookups',
    operationId: 'lookUpMobile',
    tag: 'Leads',
    summary: "Find the caller's records with a mobile, and whether a colleague has one",
    description: 'A read. POST keeps the number out of URLs.',
    body: z.object({ mobile: fieldTextSchema }).meta({ id: 'MobileLookup' }),
    responses: { 200: lookupResultSchema },
    handle: lookUpMobile,
  }),
];
