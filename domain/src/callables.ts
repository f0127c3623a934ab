import type { AuthCallables } from './auth';
import type { AccountCallables } from './account';
import type { ContributionCallables } from './contributions';
import type { FactCallables } from './facts';
import type { FriendCallables } from './friends';
import type { ModerationCallables } from './moderation';
import type { NotificationCallables } from './notifications';
import type { OwnerCallables } from './owner';
import type { ReviewCallables } from './reviews';
import type { ProfileCallables } from './stats';
import type { VisitCallables } from './visits';

/** Request and response types of every callable function, by name. */
export type Callables = AuthCallables &
  VisitCallables &
  ReviewCallables &
  ProfileCallables &
  NotificationCallables &
  FriendCallables &
  OwnerCallables &
  ContributionCallables &
  ModerationCallables &
  AccountCallables &
  FactCallables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];
