import { z } from 'zod';

export const collegeIdSchema = z.enum(['A', 'B'], 'Choose your college');
export type CollegeId = z.infer<typeof collegeIdSchema>;

const collegeSchema = z.object({ id: collegeIdSchema, name: z.string(), domains: z.array(z.string()) });
export type College = z.infer<typeof collegeSchema>;

export const campusConfigSchema = z.object({
  colleges: z.array(collegeSchema),
  meetupPlaces: z.array(z.string()),
  supportEmail: z.string().nullable(),
});
export type CampusConfig = z.infer<typeof campusConfigSchema>;

export const NOT_COLLEGE_EMAIL = 'Use your college email';

const addressSchema = z.email().max(254);

/** The identity behind a typed address: trimmed, lower-cased and without a `+tag`. Null if it is malformed. */
export function canonicalEmail(typed: string): string | null {
  const address = addressSchema.safeParse(typed.trim());
  if (!address.success) return null;
  const email = address.data.toLowerCase().replace(/\+[^@]*@/, '@');
  return addressSchema.safeParse(email).success ? email : null;
}

/** The colleges that list exactly this address's domain. */
export function collegesOfEmail(typed: string, colleges: College[]): College[] {
  const domain = canonicalEmail(typed)?.split('@')[1];
  return colleges.filter((college) => domain !== undefined && college.domains.includes(domain));
}
