// Validation of operator settings, shared by the app's build configuration and the functions.
import { string, ValidationError, type ValidateOptions } from 'yup';

export const settingSchema = string().trim().required('${path} is missing');

export const tlsUrlSettingSchema = settingSchema.matches(/^https:\/\/\S+$/, {
  message: '${path} must be an https:// URL',
  excludeEmptyString: true,
});

/** Throws one error that names every missing or invalid setting. */
export function parseSettings<Settings>(
  schema: { validateSync(value: unknown, options: ValidateOptions): Settings },
  environment: object,
): Settings {
  try {
    return schema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new Error(`Invalid production settings: ${error.errors.join('; ')}. See docs/deployment.md.`);
  }
}
