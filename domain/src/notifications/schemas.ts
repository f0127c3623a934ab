import { object, string, type InferType } from 'yup';

/** Printable ASCII. APNs and FCM promise no fixed length; today's tokens have 64 to about 200 characters. */
const tokenSchema = string()
  .required('required')
  .matches(/^[!-~]{1,1024}$/, 'invalid-request');

export const registerDeviceTokenSchema = object({
  token: tokenSchema,
  platform: string()
    .required('required')
    .oneOf(['ios', 'android'] as const, 'invalid-request'),
});
export type PushToken = InferType<typeof registerDeviceTokenSchema>;

export const unregisterDeviceTokenSchema = object({ token: tokenSchema });
