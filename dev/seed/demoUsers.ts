import type { Role } from '@drehpunkt/domain';

export interface DemoUser {
  id: string;
  email: string;
  handle: string;
  displayName: string;
  role: Role;
  /** Printed beside the test login. */
  description: string;
}

export function createDemoUser(name: string, description: string, role: Role = 'user'): DemoUser {
  const login = name.toLowerCase();
  return {
    id: `demo-${login}`,
    email: `${login}@demo.example`,
    handle: `${login}_demo`,
    displayName: `${name} (Demo)`,
    role,
    description,
  };
}

/** Demo data: none of these people exist. */
export const DEMO_USERS = {
  deniz: createDemoUser('Deniz', 'eater with visits, friends and a watchlist'),
  owner: createDemoUser('Owner', 'shop owner'),
  moderator: createDemoUser('Moderator', 'moderator', 'moderator'),
  mira: createDemoUser('Mira', 'friend of Deniz'),
  jonas: createDemoUser('Jonas', 'friend of Deniz'),
  amal: createDemoUser('Amal', 'friend of Deniz'),
  priya: createDemoUser('Priya', 'friend of Deniz'),
  luc: createDemoUser('Luc', 'friend of Deniz'),
  emre: createDemoUser('Emre', 'has sent Deniz a friend request'),
  sofia: createDemoUser('Sofia', 'has a friend request from Deniz'),
};
