export { describeMarks, EnvironmentBadge, LabelledLine, namespaceLabel } from './environment-badge';
export { LabelMenu } from './label-menu';
export { LockedNotice } from './locked-notice';
