export { EditProfile } from './EditProfile';
export { ProfileSetup } from './ProfileSetup';
export { SignIn, SignInCard } from './SignIn';
export { Waiting } from './Waiting';
