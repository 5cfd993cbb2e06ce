export { isAtWork, startJob, type Job, type JobState, type JobStatus } from './job';
export { startLoadAll, type LoadAllProgress } from './load-all';
