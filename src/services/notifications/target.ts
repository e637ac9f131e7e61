import * as z from 'zod/mini';

/** What a tap opens. The system stores it with the notification and returns it untyped. */
export const targetSchema = z.object({
  subjectKind: z.enum(['post', 'event', 'campaign', 'team', 'team_logs']),
  subjectId: z.string(),
  /** Absent from reminders, which have no inbox entry. */
  notificationId: z.optional(z.string()),
});

export type NotificationTarget = z.infer<typeof targetSchema>;
