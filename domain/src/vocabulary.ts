export const LAYERS = ['L1', 'L2', 'L3'] as const;
export type Layer = (typeof LAYERS)[number];
export const LAYER_CADENCE: Record<Layer, string> = { L1: 'every shift', L2: 'weekly', L3: 'monthly' };

export const ROLES = ['admin', 'auditor'] as const;
export type Role = (typeof ROLES)[number];
export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', auditor: 'Auditor' };

export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];
export const SEVERITY_LABELS: Record<Severity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const ANSWER_TYPES = ['yes_no', 'pass_fail', 'number'] as const;
export type AnswerType = (typeof ANSWER_TYPES)[number];
export const ANSWER_TYPE_LABELS: Record<AnswerType, string> = {
  yes_no: 'Yes / No',
  pass_fail: 'Pass / Fail',
  number: 'Number',
};

export const CHOICES = { yes_no: ['yes', 'no'], pass_fail: ['pass', 'fail'] } as const;
export type Choice = (typeof CHOICES)[keyof typeof CHOICES][number];
/** The value of an answer that says "not applicable". */
export const NOT_APPLICABLE = 'na';
export const CHOICE_LABELS: Record<Choice | typeof NOT_APPLICABLE, string> = {
  yes: 'Yes',
  no: 'No',
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};

export type Result = 'pass' | 'fail' | 'na';

export const AUDIT_STATUSES = ['scheduled', 'in_progress', 'completed', 'missed', 'excused'] as const;
export type AuditStatus = (typeof AUDIT_STATUSES)[number];
export const AUDIT_STATUS_LABELS: Record<AuditStatus, string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  missed: 'Missed',
  excused: 'Excused',
};

export const FINDING_STATUSES = ['open', 'contained', 'closed'] as const;
export type FindingStatus = (typeof FINDING_STATUSES)[number];
export const FINDING_STATUS_LABELS: Record<FindingStatus, string> = {
  open: 'Open',
  contained: 'Contained',
  closed: 'Closed',
};

export const CAUSES = ['people', 'machine', 'material', 'method', 'measurement', 'environment'] as const;
export type Cause = (typeof CAUSES)[number];
export const CAUSE_LABELS: Record<Cause, string> = {
  people: 'People',
  machine: 'Machine',
  material: 'Material',
  method: 'Method',
  measurement: 'Measurement',
  environment: 'Environment',
};

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];
export const PLAN_LABELS: Record<Plan, string> = { monthly: 'Monthly', yearly: 'Yearly' };
export type SubscriptionStatus = 'trial' | 'active' | 'past_due' | 'expired';

/** What records call a person whose data was erased. */
export const REMOVED_USER = 'Removed user';
