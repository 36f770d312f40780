import { useUser, type SignInMode } from '@downstage/client/account';
import { Keyboard, Printer, Smartphone, Timer } from 'lucide-react';
import { Link, Navigate, useLocation } from 'react-router';
import { Brand } from '../../components/Brand';
import { Row } from '../../components/ui';
import { SignInForm } from './SignInForm';

const PITCH = [
  {
    icon: Keyboard,
    title: 'Charts in any key',
    hint: 'Type or paste chords and lyrics, or import the songbook you have.',
  },
  {
    icon: Timer,
    title: 'Sets that fit the slot',
    hint: 'Drag songs into order, add breaks, and see when each one starts.',
  },
  {
    icon: Printer,
    title: 'Paper for the band',
    hint: 'A large-type floor sheet, and a songbook in the gig’s keys.',
  },
  {
    icon: Smartphone,
    title: 'Hands-free on stage',
    hint: 'It all syncs to the phone app, which works offline and with a pedal.',
  },
];

const WORDING = {
  signIn: {
    title: 'Sign in',
    lead: 'Use the same account as on your phone.',
    question: 'New to Downstage?',
    other: 'Create an account',
    to: '/sign-up',
  },
  signUp: {
    title: 'Create a free account',
    lead: 'One account for this website and the phone app.',
    question: 'Already have an account?',
    other: 'Sign in',
    to: '/sign-in',
  },
};

export function SignInPage({ mode }: { mode: SignInMode }) {
  const state = useLocation().state as { wanted: string } | null;
  const { title, lead, question, other, to } = WORDING[mode];
  if (useUser()) return <Navigate to={state?.wanted ?? '/songs'} replace />;
  return (
    <main className="welcome">
      <section className="welcome-form">
        <Brand />
        <div className="card stack">
          <header>
            <h1>{title}</h1>
            <p className="quiet">{lead}</p>
          </header>
          <SignInForm mode={mode} />
          {mode === 'signIn' && (
            <p className="small">Forgot your password? Whoever runs this site can reset it.</p>
          )}
        </div>
        <p className="quiet">
          {question}{' '}
          <Link to={to} state={state} className="link">
            {other}
          </Link>
        </p>
      </section>
      <section className="welcome-pitch">
        <h2>
          <span data-chord="G">Prepare</span> at your <span data-chord="C">desk.</span>
          <br />
          <span data-chord="Em">Play</span> from your <span data-chord="D">phone.</span>
        </h2>
        <p className="quiet">Downstage replaces a performer’s paper songbook.</p>
        <div>
          {PITCH.map((point) => (
            <Row key={point.title} tone="green" {...point} />
          ))}
        </div>
      </section>
    </main>
  );
}
