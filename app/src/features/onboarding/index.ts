export { EditProfile } from './EditProfile';
export { ProfileSetup } from './ProfileSetup';
export { SignIn } from './SignIn';
export { Waiting } from './Waiting';
