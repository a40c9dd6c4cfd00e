import { birthDateProblem, profileInput, type Profile } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { serverNow } from '@/services/clock';

const schema = profileInput.extend({
  birthDate: profileInput.shape.birthDate.superRefine((birthDate, context) => {
    const message = birthDateProblem(birthDate, serverNow());
    if (message) context.addIssue({ code: 'custom', message });
  }),
});

export type ProfileForm = UseFormReturn<Profile>;

/** The form behind `ProfileFields`. */
export function useProfileForm(initial?: Partial<Profile> | null): ProfileForm {
  return useForm<Profile>({
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: '',
      birthDate: '',
      airlineCode: '',
      homeBaseIata: '',
      ...initial,
    },
  });
}
