import {
  expiryMonthProblem,
  rejectionInput,
  staffNoteInput,
  tidyParagraphs,
  type Decision,
  type ReasonCode,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { parseExpiryMonth } from '@/lib/expiry-month';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { serverNow } from '@/services/clock';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';

type RejectionValues = { reasonCode?: ReasonCode; reason: string; note: string };
type RejectionForm = FormWrite<RejectionValues, z.output<typeof rejectionInput>>;
export type NoteForm = FormWrite<{ note: string }>;

const rejectionForm = {
  defaultValues: { reason: '', note: '' },
  resolver: zodResolver(
    z
      .custom<RejectionValues>()
      .transform((values): z.input<typeof rejectionInput> => ({
        ...values,
        reason: tidyParagraphs(values.reason) || undefined,
      }))
      .pipe(rejectionInput),
  ),
};

const noteResolver = zodResolver(staffNoteInput.required());

const expirySchema = z.object({
  badgeExpires: z.string().transform((typed, context) => {
    const month = parseExpiryMonth(typed);
    const message = month ? expiryMonthProblem(month, serverNow()) : 'month_invalid';
    if (message) context.addIssue({ code: 'custom', message });
    return month;
  }),
});

/** The desk takes the decision from here, and keeps sending it until it has arrived. */
export const useRejectionForm = (id: string, decide: (decision: Decision) => void): RejectionForm =>
  useFormWrite({
    ...rejectionForm,
    draftName: `rejection/${id}`,
    send: async (rejection) => decide({ ...rejection, state: 'rejected' }),
  });

export const useExpiryForm = (
  decide: (decision: Decision) => void,
): FormWrite<z.input<typeof expirySchema>, z.output<typeof expirySchema>> =>
  useFormWrite({
    resolver: zodResolver(expirySchema),
    defaultValues: { badgeExpires: '' },
    send: async (expiry) => decide({ ...expiry, state: 'approved' }),
  });

export function useRevocationForm(id: string, onDone: () => void): RejectionForm {
  const { api } = useAccount();
  return useFormWrite({
    ...rejectionForm,
    draftName: `revocation/${id}`,
    send: (body) => api.revokeApproval({ params: { id }, body }),
    refresh: [keys.staff],
    onSuccess: () => showToast(t('review.revoke.done'), { tone: 'good' }),
    onDone,
  });
}

export function useSkipForm(id: string, onDone: () => void): NoteForm {
  const { api } = useAccount();
  return useFormWrite({
    draftName: `skip/${id}`,
    resolver: noteResolver,
    defaultValues: { note: '' },
    send: (body) => api.skipSubmission({ params: { id }, body }),
    onDone,
  });
}

export function useAirlineNoteForm(
  airlineCode: string,
  note: string,
  onDone: () => void,
): NoteForm {
  const { api } = useAccount();
  return useFormWrite({
    draftName: `airline-note/${airlineCode}`,
    resolver: noteResolver,
    defaultValues: { note },
    send: (body) => api.putAirlineNote({ params: { airlineCode }, body }),
    onDone,
  });
}
