export { isApiError } from './apiError';
export type {
  Page,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Schema,
} from './apiTypes';
export { api, getApiBaseUrl, getAuthHeaders } from './client';
export { getErrorMessage } from './errorMessages';
export { createId } from './ids';
export { fetchAllPages } from './paging';
export { getServerNow } from './serverClock';
export { invalidateTopics, type Topic, TOPICS } from './topics';
