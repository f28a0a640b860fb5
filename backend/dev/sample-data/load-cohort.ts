import type { INestApplicationContext } from '@nestjs/common';

import { Database } from '../../src/common/database/database.js';
import type { User } from '../../src/users/users.schemas.js';
import { UsersService } from '../../src/users/users.service.js';
import { assignRole } from '../test-logins.js';

const FIRST_NAMES = [
  'Aarav',
  'Aditi',
  'Ananya',
  'Arjun',
  'Bhavna',
  'Chinmay',
  'Devika',
  'Dhruv',
  'Farhan',
  'Gauri',
  'Gurpreet',
  'Harsh',
  'Imran',
  'Ishita',
  'Joel',
  'Kabir',
  'Kavya',
  'Lakshmi',
  'Manav',
  'Meera',
  'Neha',
  'Nikhil',
  'Omkar',
  'Pranav',
  'Priya',
  'Riya',
  'Rohan',
  'Sana',
  'Shreya',
  'Siddharth',
  'Tanvi',
  'Tenzin',
  'Varun',
  'Yash',
  'Zoya',
];

/** Creates the other students. They have no password, so nobody can sign in as one. */
export async function loadCohort(app: INestApplicationContext): Promise<User[]> {
  const students: User[] = [];
  for (const name of FIRST_NAMES) {
    const email = `${name.toLowerCase()}@cohort.example.com`;
    const user = await app.get(UsersService).createUser(app.get(Database), email, name);
    students.push(await assignRole(app, user, 'student'));
  }
  return students;
}
