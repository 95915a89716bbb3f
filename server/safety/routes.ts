import {
  blockInput,
  moderationInput,
  pageOf,
  pageQuery,
  personSchema,
  reportCaseSchema,
  reportInput,
  reportSchema,
} from '@campus/contract';
import type { Routes } from '../http/routes';
import { blockedStudents, blockStudent, unblockStudent } from './blocks';
import { decideReport, openReports } from './moderation';
import { fileReport } from './reports';

export function safetyRoutes(routes: Routes): void {
  routes.get(
    '/blocks',
    { summary: 'List the students you blocked', query: pageQuery, reply: pageOf(personSchema) },
    (call, { query }) => blockedStudents(call, query),
  );
  routes.write(
    'POST',
    '/blocks',
    { summary: 'Block a student', body: blockInput, reply: personSchema, status: 201 },
    (write, { body }) => blockStudent(write, body.blockedId),
  );
  routes.write('DELETE', '/blocks/:userId', { summary: 'Unblock a student' }, (write, { params }) =>
    unblockStudent(write, params.userId),
  );
  routes.write(
    'POST',
    '/reports',
    { summary: 'Report a listing or a student', body: reportInput, reply: reportSchema, status: 201 },
    (write, { body }) => fileReport(write, body),
  );
  routes.get(
    '/moderation',
    { summary: 'List open reports', access: 'moderator', query: pageQuery, reply: pageOf(reportCaseSchema) },
    (call, { query }) => openReports(call, query),
  );
  routes.write(
    'POST',
    '/moderation/:id/action',
    { summary: 'Decide a report', access: 'moderator', body: moderationInput, reply: reportSchema },
    (write, { params, body }) => decideReport(write, params.id, body),
  );
}
