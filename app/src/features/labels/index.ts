export { describeMarks, EnvironmentBadge, LabelledLine } from './environment-badge';
export { LabelMenu } from './label-menu';
export { LockedNotice } from './locked-notice';
