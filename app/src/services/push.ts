export type PushServices = object;
