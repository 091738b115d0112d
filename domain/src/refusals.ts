/** Every way in which the API says no: a stable code, its status, and a sentence that a user can act on. */
const CATALOGUE = {
  malformed: [400, 'The request could not be read. Send valid JSON.'],
  no_session: [401, 'Your session has ended. Sign in again.'],
  admin_only: [403, 'Only an admin can do this. Ask one of your plant’s admins.'],
  https_required: [403, 'This server takes only encrypted connections. Use its https address.'],
  not_found: [404, 'That could not be found. Check the link, or go back and refresh.'],
  too_large: [413, 'That is too large to send. Send less at a time.'],
  invalid: [422, 'Check the marked fields and try again.'],
  too_fast: [429, 'Too many tries. Wait a few minutes and try again.'],
  server_error: [500, 'Something went wrong on the server. Try again in a moment.'],

  // Accounts and people
  wrong_password: [401, 'The e-mail or password is wrong.'],
  email_taken: [409, 'This e-mail already has an account. Sign in instead.'],
  already_member: [409, 'This person is already in your plant. Find them under People.'],
  in_another_plant: [
    409,
    'This e-mail already has an account in another plant. Have that account deleted, or ask for an invite to another address.',
  ],
  invite_unknown: [
    422,
    'This code is not valid. Use the one in your newest invite, or ask your admin to send it again.',
  ],
  invite_used: [409, 'This invite has already been used. Sign in with your e-mail and password.'],
  invite_expired: [409, 'This invite has expired. Ask your admin to send it again.'],
  invite_revoked: [409, 'This invite was revoked. Ask your admin for a new one.'],
  reset_unknown: [422, 'This code is not valid. Check it against the e-mail, or ask for a new one.'],
  reset_used: [
    409,
    'This code has already been used. Sign in with your new password, or ask for a new code.',
  ],
  reset_expired: [409, 'This code has expired. Ask for a new one.'],
  last_admin: [409, 'A plant needs an admin. Make someone else an admin first.'],
  user_erased: [409, 'This person’s data has been erased. To bring them back, invite them again.'],
  deletion_not_requested: [409, 'This person has not asked for deletion. Deactivate them first.'],
  team_exists: [409, 'There is already a team with this name.'],

  // Plant and schedules
  no_plant: [403, 'Set up your plant first.'],
  schedule_exists: [409, 'This area already has a schedule for that layer. Edit that one instead.'],
  has_plant: [409, 'You already belong to a plant.'],
  nothing_to_hand_over: [409, 'This audit has been excused, so there is nothing to hand over.'],

  // Questions
  stale_question: [
    409,
    'Someone else has changed this question. Merge your edit with theirs, then save again.',
  ],

  // Audits and answers
  not_your_audit: [403, 'This audit is assigned to someone else.'],
  audit_not_open: [409, 'This audit cannot be started before its window opens.'],
  audit_missed: [
    409,
    'This audit was not submitted inside its window, so it cannot be completed. Its answers are kept.',
  ],
  audit_completed: [409, 'This audit has already been submitted, so its answers cannot change.'],
  audit_started: [409, 'This audit has already been started.'],
  audit_ended: [409, 'This audit’s window has ended.'],
  audit_cancelled: [409, 'This audit is no longer planned.'],
  audit_incomplete: [422, 'Answer every question inside the audit’s window before you submit.'],
  question_not_drawn: [422, 'This question is not part of this audit. Open the audit again.'],
  id_reused: [409, 'This id was already used for something different. Send it with a new id.'],
  may_not_excuse: [403, 'Only an admin can excuse this audit.'],

  // Photos
  photo_not_jpeg: [422, 'This file is not a JPEG. Send the photo as a JPEG.'],
  photo_broken: [422, 'This photo is damaged or cut short. Take it again.'],
  photo_private: [403, 'Only this audit’s auditor and the admins can see this photo.'],
  photo_lost: [404, 'This photo’s file is missing on the server. Tell whoever runs it.'],

  // Findings
  note_required: [422, 'Note required'],
  finding_moved: [409, 'This finding has already been moved. Check its history before you move it again.'],
  move_not_allowed: [409, 'A finding goes from open to contained to closed, and back only by reopening it.'],
  finding_closed: [409, 'This finding is closed. An admin can reopen it.'],
  not_finding_owner: [403, 'Only this finding’s owner or an admin can close or reassign it.'],

  // Exports
  export_too_large: [422, 'That is too much for one file. Choose a shorter range.'],

  // Subscription
  cards_not_set_up: [409, 'Card payment is not set up on this server. Ask whoever runs it for an invoice.'],
  gateway_down: [503, 'The card page could not be opened, and nothing was charged. Try again in a moment.'],
  bad_signature: [403, 'The signature does not match this body.'],
  payment_mismatch: [422, 'The amount or currency is not that of this payment.'],
  plant_expired: [
    403,
    'This plant’s subscription has ended, so it is read-only. An admin can subscribe to continue.',
  ],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof CATALOGUE;

/** Messages by the path of their field, such as `shifts[0].name`. */
export type FieldErrors = Record<string, string>;

export interface RefusalBody {
  code: string;
  message: string;
  fields?: FieldErrors;
}

interface RefusalDetail {
  message?: string;
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly fields?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(code: RefusalCode, detail: RefusalDetail = {}) {
    const [status, message] = CATALOGUE[code];
    super(detail.message ?? message);
    this.code = code;
    this.status = status;
    this.fields = detail.fields;
    this.retryAfterSeconds = detail.retryAfterSeconds;
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A refusal whose sentence belongs under one field. */
export function fieldRefusal(
  code: RefusalCode,
  field: string,
  message: string = CATALOGUE[code][1],
): Refusal {
  return new Refusal(code, { message, fields: { [field]: message } });
}
