import { LOGO_URL } from '../theme/logo';

export function Brand() {
  return (
    <div className="brand">
      <img src={LOGO_URL} alt="" />
      <span>Downstage</span>
    </div>
  );
}
