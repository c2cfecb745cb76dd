import { z } from 'zod';

const propertyKey = z.string().max(500).nullable().optional();
const names = z.array(z.string().max(500)).max(1000).optional();

/** What a person may change in a model's preview. A property is absent for automatic, null for none. */
export const modelChoicesSchema = z.object({
  properties: z
    .object({
      mark: propertyKey,
      drawingNo: propertyKey,
      profile: propertyKey,
      phase: propertyKey,
      weight: propertyKey,
    })
    .optional(),
  leaveOutKinds: names,
  leaveOutMaterials: names,
});
