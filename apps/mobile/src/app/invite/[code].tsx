export { InviteScreen as default } from '../../features/household/invite-screen.tsx';
