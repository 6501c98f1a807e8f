package app.weeknight.webview;

import android.webkit.CookieManager;
import android.webkit.PermissionRequest;
import android.webkit.WebStorage;
import com.facebook.react.bridge.ReactApplicationContext;
import com.facebook.react.uimanager.ViewManager;
import com.reactnativecommunity.webview.RNCWebChromeClient;
import com.reactnativecommunity.webview.RNCWebView;
import com.reactnativecommunity.webview.RNCWebViewManager;
import com.reactnativecommunity.webview.RNCWebViewPackage;
import com.reactnativecommunity.webview.RNCWebViewWrapper;
import java.util.Collections;
import java.util.List;

/** react-native-webview with a view that denies every permission and keeps no site data. */
public class PrivateWebViewPackage extends RNCWebViewPackage {
  @Override
  public List<ViewManager> createViewManagers(ReactApplicationContext reactContext) {
    return Collections.<ViewManager>singletonList(new PrivateWebViewManager());
  }

  public static class PrivateWebViewManager extends RNCWebViewManager {
    /** Some props replace the chrome client, and the superclass loads the page in this method. */
    @Override
    protected void onAfterUpdateTransaction(RNCWebViewWrapper view) {
      RNCWebView webView = view.getWebView();
      if (!(webView.getWebChromeClient() instanceof DenyingChromeClient)) {
        webView.setWebChromeClient(new DenyingChromeClient(webView));
      }
      super.onAfterUpdateTransaction(view);
    }

    /** The `incognito` prop removes only cookies, and only when the next view is created. */
    @Override
    public void onDropViewInstance(RNCWebViewWrapper view) {
      view.getWebView().clearCache(true);
      super.onDropViewInstance(view);
      CookieManager.getInstance().removeAllCookies(null);
      WebStorage.getInstance().deleteAllData();
    }
  }

  private static class DenyingChromeClient extends RNCWebChromeClient {
    DenyingChromeClient(RNCWebView webView) {
      super(webView);
      // The app's only web view has an `onOpenWindow` handler.
      setHasOnOpenWindowEvent(true);
    }

    @Override
    public void onPermissionRequest(final PermissionRequest request) {
      request.deny();
    }
  }
}
