// SEAM
export function MyPostsScreen(): null {
  return null;
}
