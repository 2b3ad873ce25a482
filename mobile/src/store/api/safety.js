import { api, change, pagedList } from './api';

const BLOCK_TOPICS = ['blocks', 'deck', 'likes', 'passes', 'matches'];

const post = (path, body) => ({ method: 'POST', path, body });

export const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    blocks: pagedList(build, 'blocks', '/blocks'),
    block: change(build, BLOCK_TOPICS, (userId) => post('/blocks', { userId })),
    unblock: change(build, BLOCK_TOPICS, (id) => ({ method: 'DELETE', path: `/blocks/${id}` })),
    report: change(build, ['moderation'], (body) => post('/reports', body)),
  }),
});

export const { useBlockMutation, useUnblockMutation, useReportMutation } = safetyApi;
