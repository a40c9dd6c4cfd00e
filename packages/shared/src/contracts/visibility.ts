import { z } from 'zod';

/** Whether and where others see the caller. */
export const visibilitySchema = z.object({
  visible: z.boolean(),
  /** False: each new airport starts invisible. */
  visibleByDefault: z.boolean(),
  /** False until the member has chosen on their first Home. */
  visibilityChosen: z.boolean(),
  /** The airport whose Home lists the member now. */
  presentAt: z.string().nullable(),
  /** Rises with each choice, arrival and departure. */
  presenceRevision: z.number(),
});
