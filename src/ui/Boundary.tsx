import { Component, type ReactNode } from 'react';

interface BoundaryProps {
  fallback: (reset: () => void) => ReactNode;
  onCrash?: (error: unknown) => void;
  children: ReactNode;
}

/** Keeps a crash to the part of the board that it happened in. */
export class Boundary extends Component<BoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash?.(error);
  }

  private readonly reset = (): void => this.setState({ crashed: false });

  override render(): ReactNode {
    return this.state.crashed ? this.props.fallback(this.reset) : this.props.children;
  }
}
